import { router } from 'expo-router';

export function openHeldMoney(studentId: string): void {
  router.push(`/student/${studentId}/held-money`);
}
