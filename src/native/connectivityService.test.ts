import { describeEachPlatform } from '../../tests/native/platforms';
import NetInfo from '@react-native-community/netinfo';
import { createConnectivityService } from './connectivityService';

const WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { ipAddress: '192.0.2.10', strength: 80 },
};

function collectReports(states) {
  const reports = [];
  createConnectivityService('https://api.example.com').onChange(isConnected =>
    reports.push(isConnected),
  );
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return reports;
}

describeEachPlatform(() => {
  it('probes only our own server', () => {
    createConnectivityService('https://api.example.com');
    expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: 'https://api.example.com/health',
    });
  });

  it('reports the initial state and a disconnection', () => {
    expect(
      collectReports([WIFI, { type: 'none', isConnected: false }]),
    ).toEqual([true, false]);
  });

  it('treats an unknown state and a failed probe as connected', () => {
    expect(
      collectReports([
        { type: 'unknown', isConnected: null },
        { ...WIFI, isInternetReachable: false },
      ]),
    ).toEqual([true, true]);
  });

  it('reports a move to another Wi-Fi network', () => {
    expect(
      collectReports([WIFI, { ...WIFI, details: { ipAddress: '192.0.2.77' } }]),
    ).toEqual([true, true]);
  });

  it('ignores a change of signal strength', () => {
    expect(
      collectReports([
        WIFI,
        { ...WIFI, details: { ...WIFI.details, strength: 20 } },
      ]),
    ).toEqual([true]);
  });
});
