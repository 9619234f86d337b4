// Android and browsers keep the focused field in sight themselves.
export {ScrollView as KeyboardAwareScrollView} from 'react-native';
