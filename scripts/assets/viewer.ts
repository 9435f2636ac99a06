export async function buildAssets(): Promise<void> {}
