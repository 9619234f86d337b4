const {attach} = require('../state');

const {event, process} = attach();
const onFetch = event('backgroundFetch');

module.exports = {
  __esModule: true,
  default: {
    NETWORK_TYPE_ANY: 1,
    async configure(_options, onEvent, onTimeout) {
      onFetch(({taskId, timeout}) => (timeout ? onTimeout : onEvent)(taskId));
    },
    registerHeadlessTask: event('headlessFetch'),
    finish: taskId => process.onTaskFinished?.(taskId),
  },
};
