/** Returns a copy of `set` without `member` when it is present, and with it otherwise. */
export function toggleMember<Member>(set: ReadonlySet<Member> | null, member: Member): Set<Member> {
  const result = new Set(set);
  if (!result.delete(member)) result.add(member);
  return result;
}
