const { Agent } = require('node:http');
const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const { DefinePlugin } = require('webpack');
const { API_PORT, PREVIEW_PORT } = require('../ports');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

// Packages that are published with JSX, or with worklets for Babel to compile.
const TRANSFORMED_PACKAGES =
  /node_modules[\\/](@gorhom|@shopify|react-native-(css-interop|flash-message|gesture-handler|reanimated|worklets))[\\/]/;

// Like Metro's inline requires, this evaluates a module when the app first uses it.
const LAZY_APP_IMPORTS = {
  exclude: [/node_modules/, path.join(PROJECT_DIRECTORY, 'dev')],
  presets: [
    [
      'module:@react-native/babel-preset',
      { lazyImportExportTransform: () => true },
    ],
  ],
};

/** Browsers cannot set WebSocket headers, and the server accepts only the header. */
function moveTokenToHeader(proxyRequest) {
  const url = new URL(proxyRequest.path, 'http://localhost');
  const token = url.searchParams.get('token');
  proxyRequest.path = url.pathname;
  if (token) {
    proxyRequest.setHeader(
      'Authorization',
      `Bearer ${encodeURIComponent(token)}`,
    );
  }
}

/** With `--env once`, the preview is a production build that never reloads. */
module.exports = ({ once = false }) => ({
  mode: once ? 'production' : 'development',
  // These two passes cost more build time than they save on loopback.
  optimization: { minimize: false, concatenateModules: false },
  performance: false,
  context: PROJECT_DIRECTORY,
  entry: './dev/browser/index.tsx',
  output: {
    path: path.join(PROJECT_DIRECTORY, 'build/preview'),
    publicPath: '/',
  },
  devtool: once ? false : 'eval-source-map',
  stats: 'errors-warnings',
  infrastructureLogging: { level: 'warn' },
  cache: {
    type: 'filesystem',
    name: `${once ? 'once' : 'watch'}-${PREVIEW_PORT}`,
    idleTimeoutForInitialStore: 0,
    buildDependencies: {
      config: [__filename, path.join(PROJECT_DIRECTORY, 'babel.config.js')],
    },
  },
  watchOptions: { ignored: once ? /./ : /node_modules/ },
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    extensions: ['.web.js', '.js', '.ts', '.tsx', '.json'],
  },
  module: {
    rules: [
      {
        test: /\.m?js$/,
        type: 'javascript/auto',
        resolve: { fullySpecified: false },
      },
      {
        test: /\.(js|tsx?)$/,
        include: [{ not: /node_modules/ }, TRANSFORMED_PACKAGES],
        loader: 'babel-loader',
        options: {
          cacheDirectory: true,
          cacheCompression: false,
          // In development, every worklet captures a stack trace when it is created.
          envName: once ? 'production' : 'development',
          overrides: [LAZY_APP_IMPORTS],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: { postcssOptions: { plugins: ['tailwindcss'] } },
          },
        ],
      },
      { test: /\.(jpg|pdf|png|ttf|webp)$/, type: 'asset/resource' },
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({ template: './dev/browser/index.html' }),
    new DefinePlugin({
      __DEV__: !once,
      'process.env.JEST_WORKER_ID': undefined,
    }),
  ],
  devServer: {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    static: false,
    compress: false,
    hot: false,
    historyApiFallback: true,
    ...(once && { client: false, webSocketServer: false }),
    proxy: [
      {
        context: ['/api/'],
        target: `http://127.0.0.1:${API_PORT}`,
        pathRewrite: { '^/api': '' },
        // Reuses connections, as a phone does, and drops idle ones before the server does.
        agent: new Agent({ keepAlive: true, timeout: 2_000 }),
        ws: true,
        onProxyReqWs: moveTokenToHeader,
        // The proxy's error log would print the socket URL, which holds the token.
        logLevel: 'silent',
      },
    ],
  },
});
