import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetYourTurnQuery } from '../../api/discovery';
import { IconButton } from '../../components/IconButton';
import type { RootNavigation } from '../../constants/routes';
import { colors } from '../../theme';

/** The buttons in the Feed's header. */
export function FeedActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { data: turn } = useGetYourTurnQuery();
  const opens = (
    screen: 'Search' | 'Board' | 'VerificationQueue' | 'Inbox',
  ) => ({
    label: t(`titles.${screen}`),
    color: colors.onDark,
    onPress: () => navigation.navigate(screen),
  });
  return (
    <>
      <IconButton icon="search" {...opens('Search')} />
      <IconButton icon="trello" {...opens('Board')} />
      <IconButton
        icon="check-circle"
        count={turn?.votesOwed}
        {...opens('VerificationQueue')}
      />
      <IconButton icon="bell" count={turn?.unreadCount} {...opens('Inbox')} />
    </>
  );
}
