const { default: Runtime } = require('jest-runtime');

const KEPT = /[\\/](node_modules|__tests__|assets)[\\/]/;

/**
 * A restart must forget the app's modules and keep React's. `jest.resetModules` forgets both, which
 * cuts a test's `screen` off from what is rendered, so this reaches into the module registry.
 */
module.exports = class RestartableRuntime extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    environment.global.forgetAppModules = () => {
      for (const path of this._moduleRegistry.keys()) {
        if (!KEPT.test(path.replace(config.rootDir, ''))) this._moduleRegistry.delete(path);
      }
    };
  }
};
