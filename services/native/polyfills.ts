// Hermes has neither Intl.PluralRules (i18next) nor crypto.getRandomValues (uuid).
import 'intl-pluralrules';
import 'react-native-get-random-values';
