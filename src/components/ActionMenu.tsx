import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Card} from './Card';
import {Icon, type IconName} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Disables the action and is shown below it. */
  disabledReason?: string;
  onPress(): void;
}

interface ActionMenuProps {
  title: string;
  actions: MenuAction[];
}

/** The "more" button and the sheet of actions that it opens. */
export function ActionMenu({title, actions}: ActionMenuProps): JSX.Element {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function renderAction({
    label,
    icon,
    isDestructive,
    disabledReason,
    onPress,
  }: MenuAction): JSX.Element {
    const color = isDestructive ? 'danger' : 'text';
    return (
      <ListRow
        key={label}
        title={label}
        titleColor={color}
        subtitle={disabledReason}
        leading={
          <Icon name={icon} color={disabledReason ? 'textMuted' : color} />
        }
        disabled={disabledReason !== undefined}
        onPress={() => {
          setIsOpen(false);
          onPress();
        }}
      />
    );
  }

  return (
    <>
      <Button
        label={t('common.more')}
        icon="dots-horizontal"
        isIconOnly
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} maxWidth={480} onClose={() => setIsOpen(false)}>
          <Card>{actions.map(renderAction)}</Card>
        </Sheet>
      )}
    </>
  );
}
