interface DatedBackup {
  id: string;
  createdAt: Date;
}

const LATEST_BACKUP_COUNT = 10;

/** A period is a prefix of the ISO timestamp, so periods are in UTC. */
const RETENTION_TIERS = [
  { periodFormat: 'YYYY-MM-DDTHH', periodCount: 24 },
  { periodFormat: 'YYYY-MM-DD', periodCount: 30 },
  { periodFormat: 'YYYY-MM', periodCount: 12 },
];

/**
 * Takes one device's backups, newest first. Keeps the latest ones, and the last of each recent
 * period. Only periods with a backup count, so the backups of a lost device never expire.
 */
export function selectExpiredBackupIds(backups: DatedBackup[]): string[] {
  const expiredIds = new Set(backups.slice(LATEST_BACKUP_COUNT).map((backup) => backup.id));
  for (const { periodFormat, periodCount } of RETENTION_TIERS) {
    const coveredPeriods = new Set<string>();
    for (const { id, createdAt } of backups) {
      const period = createdAt.toISOString().slice(0, periodFormat.length);
      if (coveredPeriods.has(period) || coveredPeriods.size === periodCount) continue;
      coveredPeriods.add(period);
      expiredIds.delete(id);
    }
  }
  return [...expiredIds];
}
