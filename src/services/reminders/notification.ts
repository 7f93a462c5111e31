const SUBJECT_KINDS = [
  'dailyLog',
  'weeklyCheckIn',
  'invoice',
  'overdueInvoices',
  'item',
  'inventory',
  'transaction',
  'recurrences',
] as const;

/** What pressing a notification opens. */
export interface Subject {
  kind: (typeof SUBJECT_KINDS)[number];
  recordId?: string;
}

export interface Message {
  subject: Subject;
  title: string;
  body: string;
}

/** Above this many messages of one kind at one time, a single summary replaces them. */
export const MAX_SEPARATE_MESSAGE_COUNT = 3;

/** `localTime` separates the notifications that share a subject. */
export function toNotificationId(
  { kind, recordId = '' }: Subject,
  localTime = '',
) {
  return [kind, encodeURIComponent(recordId), localTime].join('/');
}

export function parseNotificationId(id: string): Subject | null {
  const [prefix, recordId] = id.split('/');
  const kind = SUBJECT_KINDS.find(candidate => candidate === prefix);
  if (!kind) {
    return null;
  }
  return recordId ? { kind, recordId: decodeURIComponent(recordId) } : { kind };
}
