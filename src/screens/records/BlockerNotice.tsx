import {
  StackActions,
  useNavigation,
  type StackActionType,
} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError} from '../../api/errors';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {parseBlocker, type Blocker} from '../../ledger/blockers';
import {formatReceiptNo} from '../../utils/recordText';

interface BlockerLink {
  title: string;
  action: StackActionType;
}

interface BlockerNoticeProps {
  blocker: Blocker;
  /** Called before a link opens its screen. */
  onNavigate(): void;
}

export function getErrorBlocker(
  error: unknown,
  buyerId: string | null,
): Blocker | undefined {
  return error instanceof ApiError ? parseBlocker(error, buyerId) : undefined;
}

/** The cause of a refused change, with links to what blocks it. */
export function BlockerNotice({
  blocker,
  onNavigate,
}: BlockerNoticeProps): JSX.Element {
  const {t} = useTranslation();
  // Inside a sheet this is the root navigation object, which has `dispatch` but no `push`.
  const navigation = useNavigation();
  return (
    <>
      <Notice tone="danger" message={t(`errors.api.${blocker.code}`)} />
      <Card>
        {listBlockerLinks(blocker, t).map(({title, action}) => (
          <ListRow
            key={title}
            title={title}
            titleColor="brand"
            trailing={<Icon name="chevron-right" color="brand" />}
            onPress={() => {
              onNavigate();
              navigation.dispatch(action);
            }}
          />
        ))}
      </Card>
    </>
  );
}

function listBlockerLinks(blocker: Blocker, t: TFunction): BlockerLink[] {
  switch (blocker.code) {
    case 'truckload_settled':
      return [
        {
          title: t('records.blocked.openTruckload'),
          action: StackActions.push('TruckloadDetail', {
            truckloadId: blocker.truckloadId,
          }),
        },
      ];
    case 'negative_deposit_balance':
      return [
        {
          title: t('records.blocked.openBuyer'),
          action: StackActions.push('BuyerDetail', {buyerId: blocker.buyerId}),
        },
      ];
    default:
      return blocker.records.map(
        ({id, type, receiptNo, provisionalNo = null}) => ({
          title: `${t(`terms.recordType.${type}`)} ${formatReceiptNo({receiptNo, provisionalNo})}`,
          action: StackActions.push('RecordDetail', {recordId: id}),
        }),
      );
  }
}
