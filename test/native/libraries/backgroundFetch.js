const {attach} = require('../state');

const {event, process} = attach();

// Each call replaces the handler before it.
const handle = (name, handler) => event(name)(handler);

module.exports = {
  __esModule: true,
  default: {
    NETWORK_TYPE_ANY: 1,
    async configure(_options, onEvent, onTimeout) {
      handle('backgroundFetch', ({taskId, timeout}) =>
        (timeout ? onTimeout : onEvent)(taskId),
      );
    },
    registerHeadlessTask: task => handle('headlessFetch', task),
    finish: taskId => process.onTaskFinished?.(taskId),
  },
};
