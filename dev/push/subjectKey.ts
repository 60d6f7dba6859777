import type { PushSubject } from '@/services/push';

export function getSubjectKey({ topic, experienceId }: PushSubject): string {
  return `${topic}_${experienceId}`;
}
