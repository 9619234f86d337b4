const {state} = require('../state');

module.exports = {
  getCountry: () => state.region.country,
  getLocales: () => [{languageCode: state.region.language}],
  getNumberFormatSettings: () => ({
    decimalSeparator: state.region.decimalSeparator,
    groupingSeparator: state.region.groupingSeparator,
  }),
  uses24HourClock: () => state.region.uses24HourClock,
};
