/** Adds or removes `member`; the result follows the order of `allMembers`. */
export function toggleMember<Member>(
  allMembers: readonly Member[],
  selectedMembers: readonly Member[],
  member: Member,
): Member[] {
  return allMembers.filter(
    (candidate) => selectedMembers.includes(candidate) !== (candidate === member),
  );
}
