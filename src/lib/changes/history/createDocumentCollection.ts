import type { KeyValueStorage } from '../../services/AppServices';
import { type Migration, parseDocument, serializeDocument } from '../../storage/versionedDocument';

interface ProfileDocument {
  id: string;
  profileId: string;
  sequence: number;
}

interface CollectionOptions<Document> {
  keyPrefix: string;
  migrations: Migration[];
  /** Throws for invalid data. */
  parseData(data: unknown): Document;
}

/** Stores one document per key, so that a damaged one affects no other. Lists are cached, highest sequence first. */
export function createDocumentCollection<Document extends ProfileDocument>(
  storage: KeyValueStorage,
  { keyPrefix, migrations, parseData }: CollectionOptions<Document>,
) {
  const documentsByProfile = new Map<string, Document[]>();
  const textLengths = new WeakMap<Document, number>();
  const listeners = new Set<() => void>();

  const formatKey = (profileId: string, id: string) => `${keyPrefix}/${profileId}/${id}`;
  const listKeys = (profileId: string) =>
    storage.getAllKeys().filter((key) => key.startsWith(formatKey(profileId, '')));

  function loadDocument(key: string): Document[] {
    try {
      const text = storage.getString(key) ?? '';
      const document = parseData(parseDocument(text, migrations));
      textLengths.set(document, text.length);
      return [document];
    } catch {
      // The text stays in storage, where a later release may be able to read it.
      return [];
    }
  }

  function cacheDocuments(profileId: string, documents: Document[]): Document[] {
    documents.sort((left, right) => right.sequence - left.sequence);
    documentsByProfile.set(profileId, documents);
    return documents;
  }

  function listDocuments(profileId: string): Document[] {
    return (
      documentsByProfile.get(profileId) ??
      cacheDocuments(profileId, listKeys(profileId).flatMap(loadDocument))
    );
  }

  function publishDocuments(profileId: string, documents: Document[]): void {
    cacheDocuments(profileId, documents);
    for (const listener of listeners) listener();
  }

  function listOtherDocuments({ profileId, id }: Document): Document[] {
    return listDocuments(profileId).filter((document) => document.id !== id);
  }

  /** Updates the list without writing to storage. */
  function cacheDocument(document: Document): void {
    publishDocuments(document.profileId, [document, ...listOtherDocuments(document)]);
  }

  return {
    listDocuments,
    cacheDocument,
    findDocument: (profileId: string, id: string) =>
      listDocuments(profileId).find((document) => document.id === id),
    getTextLength: (document: Document) => textLengths.get(document) ?? 0,

    /** Synchronous. When the write fails, it throws and the list is unchanged. */
    saveDocument(document: Document): void {
      const text = serializeDocument(document, migrations);
      storage.set(formatKey(document.profileId, document.id), text);
      textLengths.set(document, text.length);
      cacheDocument(document);
    },
    removeDocument(document: Document): void {
      storage.remove(formatKey(document.profileId, document.id));
      publishDocuments(document.profileId, listOtherDocuments(document));
    },
    removeProfileDocuments(profileId: string): void {
      for (const key of listKeys(profileId)) storage.remove(key);
      publishDocuments(profileId, []);
    },
    addListener(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
