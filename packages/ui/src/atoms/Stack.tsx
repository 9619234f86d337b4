import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof gaps;
}

interface ColumnProps extends StackProps {
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Column({gap = 'm', grow, style, ...props}: ColumnProps) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  spread?: boolean;
}

export function Row({gap = 's', wrap, spread, style, ...props}: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gaps[gap],
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create({
  xs: {gap: space.xs},
  s: {gap: space.s},
  m: {gap: space.m},
  l: {gap: space.l},
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  grow: {flex: 1},
  wrap: {flexWrap: 'wrap', rowGap: space.xs},
  spread: {justifyContent: 'space-between'},
});
