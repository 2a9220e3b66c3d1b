export async function secondsTaken(
  work: () => Promise<unknown>,
): Promise<number> {
  const began = performance.now();
  await work();
  return Math.round((performance.now() - began) / 100) / 10;
}
