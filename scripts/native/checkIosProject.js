import assert from "node:assert/strict";
import path from "node:path";
import plist from "plist";
import xcode from "xcode";
import {
  assertFileExists,
  assertIncludesAll,
  listFiles,
  readJson,
  readText,
  readXml,
} from "./projectFiles.js";

const APP_DIRECTORY = "ios/Roamcall";
const PROJECT_PATH = "ios/Roamcall.xcodeproj/project.pbxproj";
const SCHEME_PATH = "ios/Roamcall.xcodeproj/xcshareddata/xcschemes/Roamcall.xcscheme";
const INFO_PLIST_PATH = `${APP_DIRECTORY}/Info.plist`;
const PATH_SETTING_NAMES = [
  "CODE_SIGN_ENTITLEMENTS",
  "INFOPLIST_FILE",
  "SWIFT_OBJC_BRIDGING_HEADER",
];
const USAGE_DESCRIPTION_KEYS = [
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  // App Store Connect requires it because react-native-share links PHPhotoLibrary.
  "NSPhotoLibraryUsageDescription",
];

const removeQuotes = (value) => value.replace(/^"|"$/g, "");

/** The parser stores each object's comment, a string, beside it. */
const listObjects = (section) => Object.values(section).filter(({ isa }) => isa);

const readPlist = (filePath) => {
  readXml(filePath);
  return plist.parse(readText(filePath));
};

const checkObjectIds = (objects) => {
  const objectIds = Object.values(objects).flatMap(Object.keys);
  for (const filePath of [PROJECT_PATH, SCHEME_PATH]) {
    assertIncludesAll(objectIds, readText(filePath).match(/\b[0-9A-F]{24}\b/g), PROJECT_PATH);
  }
};

/** Returns the paths, relative to ios/, that the project names and `pod install` does not generate. */
const listProjectPaths = (objects) => [
  ...listObjects(objects.PBXFileReference)
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map((reference) => removeQuotes(reference.path))
    .filter((filePath) => !filePath.startsWith("Target Support Files/")),
  ...listObjects(objects.XCBuildConfiguration)
    .flatMap(({ buildSettings }) => PATH_SETTING_NAMES.flatMap((name) => buildSettings[name] ?? []))
    .map(removeQuotes),
  ...readText(PROJECT_PATH).match(/(?<=\$SRCROOT\/)[\w./-]+/g),
];

const listBuildPhaseFileNames = (objects, phaseType) =>
  listObjects(objects[phaseType])
    .flatMap(({ files }) => files)
    .map(
      ({ value: buildFileId }) =>
        objects.PBXFileReference[objects.PBXBuildFile[buildFileId].fileRef],
    )
    .map((reference) => path.basename(removeQuotes(reference.path)));

const checkReleaseSettings = (objects) => {
  const { buildSettings } = listObjects(objects.XCBuildConfiguration).find(
    (configuration) => configuration.name === "Release" && configuration.buildSettings.PRODUCT_NAME,
  );
  assert.equal(buildSettings.ENTRY_FILE, "index.js", "The Release ENTRY_FILE must be index.js");
  const { version } = readJson("package.json");
  assert.equal(buildSettings.MARKETING_VERSION, version, `MARKETING_VERSION must be ${version}`);
};

const checkInfoPlist = (resourceFileNames) => {
  const info = readPlist(INFO_PLIST_PATH);
  const nonEmptyKeys = Object.keys(info).filter((key) => info[key]);
  assertIncludesAll(
    nonEmptyKeys,
    [...USAGE_DESCRIPTION_KEYS, "UIApplicationSceneManifest"],
    INFO_PLIST_PATH,
  );
  assertIncludesAll(info.UIBackgroundModes, ["audio", "location"], "UIBackgroundModes");
  assertIncludesAll(
    info.LSApplicationQueriesSchemes,
    ["comgooglemaps", "waze"],
    "LSApplicationQueriesSchemes",
  );
  assertIncludesAll(
    info.CFBundleURLTypes[0].CFBundleURLSchemes,
    ["roamcall"],
    "CFBundleURLSchemes",
  );
  assertIncludesAll(
    resourceFileNames,
    [...info.UIAppFonts, `${info.UILaunchStoryboardName}.storyboard`, "PrivacyInfo.xcprivacy"],
    "The Resources build phase",
  );
};

const checkAppFile = (filePath, sourceFileNames) => {
  const { base: fileName, dir: directory, ext: extension } = path.parse(filePath);
  if (extension === ".swift") {
    assertIncludesAll(sourceFileNames, [fileName], "The Sources build phase");
  } else if (extension === ".entitlements" || extension === ".xcprivacy") {
    readPlist(filePath);
  } else if (extension === ".storyboard") {
    for (const { name } of readXml(filePath).document[0].resources[0].image) {
      assertFileExists(`${APP_DIRECTORY}/Images.xcassets/${name}.imageset`, filePath);
    }
  } else if (fileName === "Contents.json") {
    for (const image of readJson(filePath).images ?? []) {
      assertFileExists(path.join(directory, image.filename), filePath);
    }
  }
};

/** Parses the Xcode project and its property lists, and checks that each file they name exists. */
export const checkIosProject = () => {
  const { objects } = xcode.project(PROJECT_PATH).parseSync().hash.project;
  checkObjectIds(objects);
  checkReleaseSettings(objects);

  const projectPaths = listProjectPaths(objects);
  for (const filePath of projectPaths) assertFileExists(path.join("ios", filePath), PROJECT_PATH);
  for (const filePath of readText("ios/Podfile").match(/(?<=')\.\.\/[^']+/g)) {
    assertFileExists(path.join("ios", filePath), "ios/Podfile");
  }

  checkInfoPlist(listBuildPhaseFileNames(objects, "PBXResourcesBuildPhase"));
  const sourceFileNames = listBuildPhaseFileNames(objects, "PBXSourcesBuildPhase");
  for (const filePath of listFiles(APP_DIRECTORY)) checkAppFile(filePath, sourceFileNames);

  const delegatePath = `${APP_DIRECTORY}/SceneDelegate.swift`;
  assertIncludesAll(readText(delegatePath), [`"${readJson("app.json").name}"`], delegatePath);
  return `${projectPaths.length} paths`;
};
