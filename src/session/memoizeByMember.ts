import type { Member } from './Member';

/** Returns a getter that calls `create` once per signed-in session, for state that outlives a screen. */
export function memoizeByMember<Value>(create: (member: Member) => Value): (member: Member) => Value {
  const values = new WeakMap<Member, Value>();
  return (member) => {
    const value = values.get(member) ?? create(member);
    values.set(member, value);
    return value;
  };
}
