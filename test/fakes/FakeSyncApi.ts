import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import openApiDocument from '../../server/openapi.json';
import {
  LINK_CODE_LIFETIME_MS,
  MAX_CLOCK_SKEW_MS,
  MAX_PROFILES_PER_GROUP,
  PAGE_SIZE,
} from '../../server/src/limits';
import { generateLinkCode, normalizeLinkCode } from '../../server/src/sync/linkCodeFormat';
import { pickSyncedFields } from '../../src/lib/sync/pickSyncedFields';
import {
  SyncError,
  type LinkCode,
  type LinkedDevice,
  type ProfilePage,
  type SyncApi,
  type SyncedProfile,
  type SyncErrorKind,
} from '../../src/lib/sync/SyncApi';

interface Group {
  clockMs: number;
  records: Map<string, { profile: SyncedProfile; changedAtMs: number }>;
}

interface Device extends Omit<LinkedDevice, 'isCurrent'> {
  group: Group;
  linkCode: LinkCode | null;
}

const syncedFieldsSchema = z.fromJSONSchema(
  openApiDocument.components.schemas.ProfileFields as z.core.JSONSchema.JSONSchema,
);

function chooseWinner(candidate: SyncedProfile, stored: SyncedProfile | undefined): SyncedProfile {
  if (!stored) return candidate;
  if (candidate.updatedAt === stored.updatedAt)
    return candidate.deleted && !stored.deleted ? candidate : stored;
  return candidate.updatedAt > stored.updatedAt ? candidate : stored;
}

/** The sync server in memory, without its rate limits and its limit on tombstones. */
export class FakeSyncApi implements SyncApi {
  /** While set, every call fails with this kind and changes nothing. */
  outage: SyncErrorKind | null = null;
  /** While true, every call takes effect and then times out. */
  isDroppingReplies = false;
  requestCount = 0;

  private readonly devicesByInstallId = new Map<string, Device>();
  private readonly getCurrentTimeMs: () => number;
  private readonly pageSize: number;

  constructor({ getCurrentTimeMs = () => Date.now(), pageSize = PAGE_SIZE } = {}) {
    this.getCurrentTimeMs = getCurrentTimeMs;
    this.pageSize = pageSize;
  }

  /** Stores `profiles` without counting as a request. */
  seedProfiles(installId: string, profiles: SyncedProfile[]): void {
    this.storeProfiles(this.findOrRegisterDevice(installId).group, profiles);
  }

  listProfiles(installId: string, since: string | null): Promise<ProfilePage> {
    return this.handleRequest(() => {
      const sinceMs = since === null ? 0 : Date.parse(since);
      if (Number.isNaN(sinceMs))
        throw new SyncError('invalidRequest', `since must be an ISO time; received ${since}`);
      const records = [...(this.devicesByInstallId.get(installId)?.group.records.values() ?? [])]
        .filter(({ changedAtMs }) => changedAtMs > sinceMs)
        .sort((left, right) => left.changedAtMs - right.changedAtMs);
      const pageRecords = records.slice(0, this.pageSize);
      return {
        profiles: pageRecords.map(({ profile }) => ({ ...profile })),
        nextSince: new Date(pageRecords.at(-1)?.changedAtMs ?? sinceMs).toISOString(),
        hasMore: records.length > this.pageSize,
      };
    });
  }

  putProfile(installId: string, profile: SyncedProfile): Promise<SyncedProfile> {
    return this.handleRequest(() => {
      const fields = pickSyncedFields(profile);
      const { error } = syncedFieldsSchema.safeParse(fields);
      if (error) throw new SyncError('invalidRequest', error.message);
      if (Date.parse(fields.updatedAt) > this.getCurrentTimeMs() + MAX_CLOCK_SKEW_MS) {
        throw new SyncError('timestampInFuture', `updatedAt is in the future: ${fields.updatedAt}`);
      }

      const { group } = this.findOrRegisterDevice(installId);
      const candidate = { id: profile.id, ...fields, updatedAt: new Date(fields.updatedAt).toISOString() };
      const winner = chooseWinner(candidate, group.records.get(profile.id)?.profile);
      if (winner === candidate) this.storeProfiles(group, [winner]);
      return { ...winner };
    });
  }

  createLinkCode(installId: string, deviceName: string): Promise<LinkCode> {
    return this.handleRequest(() => {
      const device = this.findOrRegisterDevice(installId);
      device.name = deviceName;
      device.linkCode = {
        code: generateLinkCode(),
        expiresAt: new Date(this.getCurrentTimeMs() + LINK_CODE_LIFETIME_MS).toISOString(),
      };
      return { ...device.linkCode };
    });
  }

  redeemLinkCode(installId: string, code: string, deviceName: string): Promise<LinkedDevice[]> {
    return this.handleRequest(() => {
      const issuingDevice = this.getIssuingDevice(code);
      const joiningDevice = this.findOrRegisterDevice(installId);
      if (joiningDevice.group === issuingDevice.group) {
        throw new SyncError('alreadyLinked', "code belongs to the caller's own group");
      }
      this.mergeGroups(joiningDevice.group, issuingDevice.group);
      issuingDevice.linkCode = null;
      joiningDevice.name = deviceName;
      return this.describeDevices(installId);
    });
  }

  listDevices(installId: string): Promise<LinkedDevice[]> {
    return this.handleRequest(() => this.describeDevices(installId));
  }

  unlinkDevice(installId: string, deviceId: string): Promise<void> {
    return this.handleRequest(() => {
      const member = this.listMembers(installId).find(({ device }) => device.id === deviceId);
      if (!member) throw new SyncError('notFound', `The group has no device with id ${deviceId}`);
      this.devicesByInstallId.delete(member.installId);
    });
  }

  eraseGroup(installId: string): Promise<void> {
    return this.handleRequest(() => {
      for (const member of this.listMembers(installId)) this.devicesByInstallId.delete(member.installId);
    });
  }

  private async handleRequest<Reply>(computeReply: () => Reply): Promise<Reply> {
    this.requestCount++;
    if (this.outage) throw new SyncError(this.outage, 'Injected outage');
    const reply = computeReply();
    if (this.isDroppingReplies) throw new SyncError('timeout', 'Injected reply loss');
    return reply;
  }

  private findOrRegisterDevice(installId: string): Device {
    const device = this.devicesByInstallId.get(installId) ?? {
      id: randomUUID(),
      name: null,
      linkedAt: new Date(this.getCurrentTimeMs()).toISOString(),
      group: { clockMs: 0, records: new Map() },
      linkCode: null,
    };
    this.devicesByInstallId.set(installId, device);
    return device;
  }

  private getIssuingDevice(code: string): Device {
    const device = [...this.devicesByInstallId.values()].find(
      ({ linkCode }) =>
        linkCode !== null &&
        normalizeLinkCode(linkCode.code) === normalizeLinkCode(code) &&
        Date.parse(linkCode.expiresAt) > this.getCurrentTimeMs(),
    );
    if (!device) throw new SyncError('linkCodeInvalid', 'code is unknown, expired or already redeemed');
    return device;
  }

  private listMembers(callerInstallId: string): { installId: string; device: Device }[] {
    const group = this.devicesByInstallId.get(callerInstallId)?.group;
    return [...this.devicesByInstallId]
      .map(([installId, device]) => ({ installId, device }))
      .filter(({ device }) => device.group === group);
  }

  private describeDevices(callerInstallId: string): LinkedDevice[] {
    return this.listMembers(callerInstallId)
      .map(({ installId, device: { id, name, linkedAt } }) => ({
        id,
        name,
        linkedAt,
        isCurrent: installId === callerInstallId,
      }))
      .sort((left, right) => left.linkedAt.localeCompare(right.linkedAt));
  }

  /** Stores all of `profiles` under new change times, or none if the group would exceed its limit. */
  private storeProfiles(group: Group, profiles: SyncedProfile[]): void {
    const records = new Map(group.records);
    for (const profile of profiles) {
      group.clockMs = Math.max(this.getCurrentTimeMs(), group.clockMs + 1);
      records.set(profile.id, { profile, changedAtMs: group.clockMs });
    }
    if ([...records.values()].filter(({ profile }) => !profile.deleted).length > MAX_PROFILES_PER_GROUP) {
      throw new SyncError('profileLimitExceeded', `A group holds at most ${MAX_PROFILES_PER_GROUP} profiles`);
    }
    group.records = records;
  }

  private mergeGroups(source: Group, target: Group): void {
    const winnersById = new Map<string, SyncedProfile>();
    for (const { profile } of [...target.records.values(), ...source.records.values()]) {
      winnersById.set(profile.id, chooseWinner(profile, winnersById.get(profile.id)));
    }
    target.clockMs = Math.max(target.clockMs, source.clockMs);
    this.storeProfiles(target, [...winnersById.values()]);
    for (const device of this.devicesByInstallId.values()) {
      if (device.group !== source) continue;
      device.group = target;
      device.linkedAt = new Date(this.getCurrentTimeMs()).toISOString();
    }
  }
}
