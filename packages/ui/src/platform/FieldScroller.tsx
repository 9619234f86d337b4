// Android and browsers keep the focused field in sight themselves.
export {ScrollView as FieldScroller} from 'react-native';
