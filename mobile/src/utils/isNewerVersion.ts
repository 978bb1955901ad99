function parseVersion(version: string): number[] {
  return version.split('.').map((part) => parseInt(part, 10) || 0);
}

/** Compares dotted versions number by number, so 1.10 is newer than 1.9 and equal to 1.10.0. */
export function isNewerVersion(candidate: string, reference: string): boolean {
  const referenceParts = parseVersion(reference);
  const differences = parseVersion(candidate).map(
    (part, index) => part - (referenceParts[index] ?? 0),
  );
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}
