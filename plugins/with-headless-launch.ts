import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const FACTORY_ASSIGNMENT = 'reactNativeFactory = factory\n';

// In a debug build, expo-dev-client decides when React Native starts.
const LAUNCH_SOURCE = `
#if !DEBUG
    scheduleHeadlessLaunch()
#endif
`;

const EXTENSION_SOURCE = String.raw`
// A launch by the user connects its scene as soon as the app has finished launching.
private let sceneConnectionTimeout: TimeInterval = 2
private var windowFrameObservation: NSKeyValueObservation?

extension AppDelegate {
  func scheduleHeadlessLaunch() {
    perform(#selector(startHeadlessReactHost), with: nil, afterDelay: sceneConnectionTimeout)
  }

  /// Evaluates the bundle without mounting a component. A scene that connects later reuses the host.
  @objc private func startHeadlessReactHost() {
    guard window == nil, let factory = reactNativeFactory else {
      return
    }
    // RCTDevMenuConfiguration.default() returns nil in a release build.
    factory.rootViewFactory.initializeReactHost(
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration()
    )
    NotificationCenter.default.addObserver(
      self,
      selector: #selector(observeWindowFrame),
      name: UIApplication.didBecomeActiveNotification,
      object: nil
    )
  }

  /// React Native and unistyles started without a window. This notification makes them read its size and colour scheme.
  @objc private func observeWindowFrame() {
    windowFrameObservation = window?.observe(\.frame, options: [.initial]) { window, _ in
      NotificationCenter.default.post(
        name: Notification.Name("RCTUserInterfaceStyleDidChangeNotification"),
        object: window,
        userInfo: ["traitCollection": window.traitCollection]
      )
    }
  }
}
`;

function addHeadlessLaunch(source: string): string {
  if (source.includes('scheduleHeadlessLaunch')) {
    return source;
  }
  if (!source.includes(FACTORY_ASSIGNMENT)) {
    throw new Error(`AppDelegate.swift must contain the statement "${FACTORY_ASSIGNMENT.trim()}"`);
  }
  return source.replace(FACTORY_ASSIGNMENT, FACTORY_ASSIGNMENT + LAUNCH_SOURCE) + EXTENSION_SOURCE;
}

/** Expo starts React Native when a scene connects, and iOS connects none when it launches the app for a background task. */
const withHeadlessLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addHeadlessLaunch(modConfig.modResults.contents);
    return modConfig;
  });

export default withHeadlessLaunch;
