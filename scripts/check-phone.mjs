// Checks everything about the phone builds that needs no SDK. It compiles no native code.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

const OUTPUT_DIRECTORY = 'build/check-phone';
const API_URL = 'https://api.proofline.example';
const PLATFORMS = ['ios', 'android'];
const HERMES_DIRECTORY = {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'};
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY[process.platform]}/hermesc`;
const NON_RELEASE_SOURCE_PATTERN = /^(dev|e2e|src\/testing)\//;
const PDF_MODULE_PATH =
  'node_modules/react-native-html-to-pdf/android/src/main/java/com/htmltopdf/HtmlToPdfModule.kt';
const PLATFORM_ONLY_LIBRARIES = {
  '@invertase/react-native-apple-authentication': 'ios',
  '@react-native-google-signin/google-signin': 'android',
};

const readText = filePath => readFileSync(filePath, 'utf8');
const readJson = filePath => JSON.parse(readText(filePath));
const runFile = promisify(execFile);

async function runReactNative(command, options = {}) {
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  const {stdout} = await runFile(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...flags],
    {env: {...process.env, PROOFLINE_API_URL: API_URL}, maxBuffer: Infinity},
  );
  return stdout;
}

async function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  await runReactNative('bundle', {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  const sources = readJson(`${bundlePath}.map`).sources.map(source => path.relative('.', source));
  assert(sources.includes('src/App.js'), `${bundlePath} does not contain src/App.js`);
  const nonReleaseSources = sources.filter(source => NON_RELEASE_SOURCE_PATTERN.test(source));
  assert.deepEqual(nonReleaseSources, [], `${bundlePath} contains ${nonReleaseSources}`);
  assert(readText(bundlePath).includes(API_URL), `${bundlePath} lacks PROOFLINE_API_URL`);

  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  await runFile(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  return `${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

async function checkAutolinking() {
  const {dependencies} = JSON.parse(await runReactNative('config'));
  const nativeLibraries = Object.keys(readJson('package.json').dependencies).filter(
    name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
  );
  for (const name of nativeLibraries) {
    const linkedPlatforms = PLATFORMS.filter(platform => dependencies[name]?.platforms[platform]);
    const onlyPlatform = PLATFORM_ONLY_LIBRARIES[name];
    const expectedPlatforms = onlyPlatform ? [onlyPlatform] : PLATFORMS;
    assert.deepEqual(linkedPlatforms, expectedPlatforms, `${name} links on [${linkedPlatforms}]`);
  }
  return `${nativeLibraries.length} libraries`;
}

async function checkCodegen() {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen`;
  await runReactNative('codegen', {path: '.', platform: 'all', outputPath});
  const generatedPaths = readdirSync(outputPath, {recursive: true});
  const readGenerated = fileName => {
    const filePath = generatedPaths.find(candidate => path.basename(candidate) === fileName);
    // Codegen exits with 0 and generates nothing when a spec has no types.
    assert(filePath, `Codegen did not generate ${fileName}`);
    return readText(path.join(outputPath, filePath));
  };

  const providers = readGenerated('RCTModuleProviders.mm');
  assert(providers.includes('@"BillingModule"'), 'BillingModule is not an iOS module provider');
  assert(!providers.includes('RNDatePickerManager'), 'The date picker patch is not applied');

  const kotlin = readText('android/app/src/main/java/com/proofline/app/billing/BillingModule.kt');
  const objectiveC = readText('ios/Proofline/Billing/BillingModule.mm');
  const methods = [...readGenerated('NativeBillingSpec.java').matchAll(/abstract void (\w+)/g)];
  for (const [, method] of methods) {
    assert(kotlin.includes(`override fun ${method}(`), `BillingModule.kt lacks ${method}`);
    assert(objectiveC.includes(`- (void)${method}`), `BillingModule.mm lacks ${method}`);
  }
  return `${methods.length} billing methods`;
}

function checkNativeProjects() {
  assert(!readText(PDF_MODULE_PATH).includes('$options'), 'The PDF logging patch is not applied');

  const infoPlist = readText('ios/Proofline/Info.plist');
  const fontNames = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));
  for (const name of fontNames) {
    assert(infoPlist.includes(`fonts/${name}`), `UIAppFonts in Info.plist lacks ${name}`);
  }

  const {version} = readJson('package.json');
  const project = readText('ios/Proofline.xcodeproj/project.pbxproj');
  assert(project.includes(`MARKETING_VERSION = ${version};`), `The iOS version is not ${version}`);
  return `version ${version}, ${fontNames.length} fonts`;
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

console.log(`Native projects: ${checkNativeProjects()}`);
console.log(`Autolinking: ${await checkAutolinking()}`);
console.log(`Codegen: ${await checkCodegen()}`);
for (const platform of PLATFORMS) {
  console.log(`Release bundle for ${platform}: ${await checkBundle(platform)}`);
}
