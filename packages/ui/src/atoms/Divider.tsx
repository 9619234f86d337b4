import {View} from 'react-native';
import {themedStyles} from '../theme/theme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = themedStyles(({line}) => ({
  line: {height: 1, backgroundColor: line},
}));
