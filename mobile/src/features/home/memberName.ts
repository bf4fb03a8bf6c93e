export function getFirstName(fullName: string): string {
  return fullName.split(/\s+/)[0] ?? fullName;
}

/** The initials of the first and last names. */
export function getInitials(fullName: string): string {
  const [firstInitial = '', ...otherInitials] = fullName.split(/\s+/).map((name) => Array.from(name)[0]);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
