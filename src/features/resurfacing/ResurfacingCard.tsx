export function ResurfacingCard(): null {
  return null;
}
