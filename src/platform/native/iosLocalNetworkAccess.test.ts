import { iosLocalNetworkAccess } from './iosLocalNetworkAccess';

const mockCheckAccess = jest.fn();
let mockModule: object | null;
jest.mock('./homeNetworkModule', () => ({
  get homeNetworkModule() {
    return mockModule;
  },
}));

beforeEach(() => {
  mockCheckAccess.mockReset().mockResolvedValue('denied');
  mockModule = { checkLocalNetworkAccess: mockCheckAccess };
});

describe('iosLocalNetworkAccess', () => {
  it.each([
    ['192.168.1.1', '192.168.1.2'],
    ['192.168.1.20', '192.168.1.19'],
    ['192.168.1.254', '192.168.1.253'],
  ])('checks access from %s with host %s', async (ipAddress, expectedHost) => {
    expect(await iosLocalNetworkAccess.checkAccess(ipAddress)).toBe('denied');
    expect(mockCheckAccess).toHaveBeenCalledWith(expectedHost);
  });

  it('is unknown without an address', async () => {
    expect(await iosLocalNetworkAccess.checkAccess(null)).toBe('unknown');
  });

  it('is unknown in a build without the local module', async () => {
    mockModule = null;

    expect(await iosLocalNetworkAccess.checkAccess('192.168.1.20')).toBe('unknown');
  });
});
