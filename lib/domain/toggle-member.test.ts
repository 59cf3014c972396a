import { toggleMember } from './toggle-member';

describe('toggleMember', () => {
  it('inserts a member in the order of allMembers', () => {
    expect(toggleMember(['a', 'b', 'c'], ['c'], 'a')).toEqual(['a', 'c']);
  });

  it('removes a selected member', () => {
    expect(toggleMember(['a', 'b', 'c'], ['a', 'c'], 'a')).toEqual(['c']);
  });
});
