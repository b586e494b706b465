import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { TabHeaderActions } from '../../components/TabHeaderActions';

interface GroupsLayoutProps {
  body: 'scroll' | 'bare';
  footer?: ReactNode;
  children: ReactNode;
}

export function GroupsLayout(props: GroupsLayoutProps) {
  const { t } = useTranslation();
  return <Screen kind="tab" title={t('groups.title')} actions={<TabHeaderActions />} {...props} />;
}
