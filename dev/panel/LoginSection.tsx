import axios from 'axios';
import {useEffect, useState, type JSX} from 'react';
import {Card} from '../../src/components/Card';
import {DetailRow} from '../../src/components/DetailRow';
import {Text} from '../../src/components/Text';

const POLL_INTERVAL_MS = 1_000;

interface LoginInfo {
  logins: {role: string; contact: string}[];
  latestCode: {contact: string; code: string} | null;
}

async function fetchLoginInfo(apiBaseUrl: string): Promise<LoginInfo> {
  const [logins, latestCode] = await Promise.all([
    axios.get<LoginInfo['logins']>(`${apiBaseUrl}/dev/test-logins`),
    axios.get<LoginInfo['latestCode']>(`${apiBaseUrl}/dev/latest-code`),
  ]);
  return {logins: logins.data, latestCode: latestCode.data};
}

export function LoginSection({apiBaseUrl}: {apiBaseUrl: string}): JSX.Element {
  const [info, setInfo] = useState<LoginInfo | null>(null);

  useEffect(() => {
    function refreshInfo(): void {
      fetchLoginInfo(apiBaseUrl).then(setInfo, () => setInfo(null));
    }
    refreshInfo();
    const timer = setInterval(refreshInfo, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiBaseUrl]);

  return (
    <Card title="Test logins" isPadded>
      {!info && <Text color="textMuted">Waiting for the dev server…</Text>}
      {info?.logins.map(({role, contact}) => (
        <DetailRow key={contact} label={role}>
          <Text selectable>{contact}</Text>
        </DetailRow>
      ))}
      {info && (
        <DetailRow
          label={
            info.latestCode
              ? `Code for ${info.latestCode.contact}`
              : 'Latest code'
          }>
          <Text selectable variant="title">
            {info.latestCode?.code ?? '—'}
          </Text>
        </DetailRow>
      )}
    </Card>
  );
}
