export function TeamThemes(_props: {teamId: string}): null {
  return null;
}
