import { useLingui } from '@lingui/react/macro';
import { createNameMatcher } from '@snackbox/core/rules/search';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Intro } from '../../../ui/intro';
import { FlexColumn, Row } from '../../../ui/layout';
import { SearchField } from '../../../ui/text-field';
import { UncheckedBanner } from '../allergies/unchecked-banner';
import { useParentLinks } from '../parent-links';
import { ParentList } from '../parent-list';
import { useSortedSnacks } from '../use-sorted-snacks';
import { SnackRow } from './snack-row';

const MIN_SEARCH_WIDTH = 140;

export function SnackCatalog(): ReactNode {
  const { t } = useLingui();
  const { openPage } = useParentLinks();
  const snacks = useSortedSnacks();
  const [query, setQuery] = useState('');
  const matchesQuery = createNameMatcher(query);
  const matchingSnacks = query === '' ? snacks : snacks.filter((snack) => matchesQuery(snack.name));

  return (
    <ParentList
      header={
        <>
          <UncheckedBanner />
          <Row wraps>
            <FlexColumn minWidth={MIN_SEARCH_WIDTH}>
              <SearchField label={t`Search`} onSearch={setQuery} />
            </FlexColumn>
            <Button
              variant="primary"
              label={t`Add snack`}
              icon={Plus}
              onPress={() => openPage('SnackEditor', {})}
            />
          </Row>
          <Button
            label={t`Pick from common foods`}
            icon={LayoutGrid}
            onPress={() => openPage('CommonFoods', {})}
          />
        </>
      }
      items={matchingSnacks}
      renderItem={(snack) => <SnackRow snack={snack} />}
      emptyState={
        snacks.length === 0 ? (
          <Intro
            level={2}
            icon={ShoppingBasket}
            title={t`No snacks yet`}
            message={t`Pick from common foods, or add a snack with your own photo.`}
          />
        ) : (
          <Intro
            level={2}
            icon={SearchX}
            title={t`Nothing found`}
            message={t`Try another spelling, or add it as a new snack.`}
          />
        )
      }
    />
  );
}
