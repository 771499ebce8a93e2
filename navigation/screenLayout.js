/** The navigators' `screenLayout`. On a phone, react-native-screens hides an inactive screen. */
export const renderScreenLayout = ({ children }) => children;
