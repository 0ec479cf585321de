import isEqual from 'fast-deep-equal';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import {
  type Attachment,
  type ClassMap,
  DEFAULT_CLASS_NAME,
  type PolicyClass,
  type PolicyMap,
  type QosConfig,
} from './schema';

interface QosOperations<Operation> {
  planClassMap(change: ObjectChange<ClassMap>, context: QosConfig['context']): Operation[];
  planPolicyMap(change: ObjectChange<PolicyMap>, context: QosConfig['context']): Operation[];
  planAttachment(attachment: Attachment, isAttached: boolean): Operation[];
}

/** An object exists before its first use and until its last. An interface holds one policy per direction. */
export function planQosChange<Operation>(
  { classMaps, policyMaps, attachments, context }: QosConfig,
  desiredConfig: QosConfig,
  { planClassMap, planPolicyMap, planAttachment }: QosOperations<Operation>,
): Operation[] {
  const classMapChanges = listObjectChanges(classMaps, desiredConfig.classMaps);
  const attachmentChanges = listObjectChanges(attachments, desiredConfig.attachments);
  return [
    ...attachmentChanges.flatMap(({ before }) => (before ? planAttachment(before, false) : [])),
    ...classMapChanges.filter(({ after }) => after).flatMap((change) => planClassMap(change, context)),
    ...listObjectChanges(policyMaps, desiredConfig.policyMaps).flatMap((change) =>
      planPolicyMap(change, context),
    ),
    ...classMapChanges.filter(({ after }) => !after).flatMap((change) => planClassMap(change, context)),
    ...attachmentChanges.flatMap(({ after }) => (after ? planAttachment(after, true) : [])),
  ];
}

/**
 * Deletions first, then edits and creations in match order. A switch appends each new class, so a class that is
 * out of order, or whose unmodelled actions the user removed with it, is deleted and created again.
 */
export function listClassChanges(
  currentClasses: PolicyClass[],
  desiredClasses: PolicyClass[],
): ObjectChange<PolicyClass>[] {
  let previousIndex = -1;
  const changes = desiredClasses.map((after) => {
    const index = currentClasses.findIndex(
      ({ className, unmodelledLines }) =>
        className === after.className && isEqual(unmodelledLines, after.unmodelledLines),
    );
    const isInOrder = index > previousIndex || after.className === DEFAULT_CLASS_NAME;
    previousIndex = isInOrder ? index : Infinity;
    return { key: after.className, before: isInOrder ? currentClasses[index] : undefined, after };
  });
  const deletedClasses = currentClasses.filter(
    (current) => !changes.some(({ before }) => before === current),
  );
  return [
    ...deletedClasses.map((before) => ({ key: before.className, before })),
    ...changes.filter(({ before, after }) => !isEqual(before, after)),
  ];
}
