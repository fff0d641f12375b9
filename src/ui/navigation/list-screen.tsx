import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ListGroupCell } from '../components/lists/list-group-cell';
import { RecyclingList } from '../components/lists/recycling-list';
import { SplitView } from './split-view';
import { type ScreenScrollOptions, useScreenScrollProps } from './use-screen-scroll-props';

interface ListScreenProps<Item> extends Pick<ScreenScrollOptions, 'onRefresh'> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** A `DetailPane` beside the rows. Pass it only where `useHasDetailPane` finds room. */
  pane?: ReactNode;
  /** Scrolls with the rows, below them. */
  footer?: ReactNode;
  onEndReached?: () => void;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

/** A screen's body that ends in one card of recycled rows. */
export function ListScreen<Item>({
  items,
  getKey,
  renderRow,
  onRefresh,
  pane,
  footer,
  onEndReached,
  children,
}: ListScreenProps<Item>): ReactNode {
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh });

  return (
    <SplitView pane={pane}>
      <RecyclingList
        {...scrollProps}
        data={items}
        // A row's corners depend on its index, and a change of index alone does not render it again.
        extraData={items}
        keyExtractor={getKey}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        // Without rows the header fills the screen, which centres a StateMessage in it.
        ListHeaderComponentStyle={{ flexGrow: items.length === 0 ? 1 : 0 }}
        ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
        onEndReached={onEndReached}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListGroupCell>
        )}
      />
    </SplitView>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { paddingTop: theme.spacing.md },
  header: { flexGrow: 1, gap: theme.spacing.md, paddingBottom: theme.spacing.sm },
}));
