const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { contractFileOf } = require('./contract-imports');
const { buildEditorPage } = require('./editor-page/build');

const config = getDefaultConfig(__dirname);

const ALIASES = {
  'class-validator': require.resolve('./class-validator-subset'),
};
const WEB_CRYPTO = require.resolve('./expo-crypto-web');
const EDITOR_PAGE = buildEditorPage();
const ICON_FILE = /\/MaterialDesignIcons\.(json|ttf)$/;

config.resolver.resolveRequest = (context, name, platform) => {
  const iconSubset = process.env.ICON_SUBSET_DIR;
  if (iconSubset && ICON_FILE.test(name)) {
    const file = path.join(iconSubset, path.basename(name));
    return context.resolveRequest(context, file, platform);
  }

  if (platform === 'web' && name === './ExpoCrypto')
    return context.resolveRequest(context, WEB_CRYPTO, platform);

  const alias = name.endsWith('/editor-page/page-html')
    ? EDITOR_PAGE
    : (ALIASES[name] ?? contractFileOf(name));
  return context.resolveRequest(context, alias ?? name, platform);
};

module.exports = config;
