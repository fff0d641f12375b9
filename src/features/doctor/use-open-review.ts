import { useRouter } from 'expo-router';

import type { Finding } from '@/database/schema/findings';

export function useOpenReview(): (finding: Finding) => void {
  const router = useRouter();
  return ({ id }) => router.push({ pathname: '/doctor/review', params: { findingId: id } });
}
