/** The number on the teacher's Review tab. */
export function useReviewCount(): number {
  return 0;
}
