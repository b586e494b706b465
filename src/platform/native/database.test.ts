import { openDatabase } from './database';

const mockDatabase = {};
const mockExcludeFromBackup = jest.fn();
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async () => mockDatabase,
}));
jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({
    excludeFromBackup: (directoryPath: string) => mockExcludeFromBackup(directoryPath),
  }),
}));

describe('openDatabase', () => {
  it('excludes the database directory from iCloud backup', async () => {
    mockExcludeFromBackup.mockResolvedValue(undefined);

    await openDatabase();

    expect(mockExcludeFromBackup).toHaveBeenCalledWith('/Documents/SQLite');
  });

  it('returns the database when the exclusion fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    mockExcludeFromBackup.mockRejectedValue(new Error('Read-only volume'));

    expect(await openDatabase()).toBe(mockDatabase);
  });
});
