// Checks what needs no SDK: autolinking, codegen, and that the native classes match their specs.
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import packageJson from '../package.json' with { type: 'json' };
import { PHONE_PLATFORMS, runReactNativeCli } from './reactNativeCli';

const CODEGEN_DIRECTORY = 'build/codegen';
const ANDROID_CODEGEN_DIRECTORY = `${CODEGEN_DIRECTORY}/android`;
const IOS_CODEGEN_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios`;
const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main/java';
const IOS_SOURCE_DIRECTORY = 'ios/HandsFreePageTurner';

const cliConfigSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.record(z.string(), z.unknown()) })),
});

/** Reads the file named `fileName` anywhere in `directory`, with its whitespace collapsed. */
function readSource(directory: string, fileName: string): string {
  const filePath = readdirSync(directory, { recursive: true, encoding: 'utf8' }).find(
    (candidate) => path.basename(candidate) === fileName,
  );
  if (!filePath) throw new Error(`${directory} has no file named ${fileName}`);
  return readFileSync(path.join(directory, filePath), 'utf8').replace(/\s+/g, ' ');
}

function findUnlinkedLibraries(): string[] {
  const { dependencies } = cliConfigSchema.parse(JSON.parse(runReactNativeCli('config')));
  return Object.keys(packageJson.dependencies)
    .filter((name) => existsSync(`node_modules/${name}/android`))
    .flatMap((name) =>
      PHONE_PLATFORMS.filter((platform) => !dependencies[name]?.platforms[platform]).map(
        (platform) => `${name} is not autolinked on ${platform}`,
      ),
    );
}

/** Converts `abstract void f(double x);` to `override fun f(x: Double)`. */
function getKotlinSignatures(javaSpec: string): string[] {
  const convertParameter = (_: string, initial: string, typeRest: string, name: string) =>
    `${name}: ${initial.toUpperCase()}${typeRest}`;
  return (javaSpec.match(/(?<=abstract void )[^;]+/g) ?? []).map(
    (signature) => `override fun ${signature.replace(/(\w)(\w*) (\w+)/g, convertParameter)}`,
  );
}

function findSpecMismatches(
  directory: string,
  fileName: string,
  spec: string,
  signatures: string[],
): string[] {
  if (signatures.length === 0) return [`Codegen generated no methods for ${fileName}`];
  const source = readSource(directory, fileName);
  const listEmitters = (code: string) => [...new Set(code.match(/emitOn\w+/g))].sort().join(', ');
  const mismatches = signatures
    .filter((signature) => !source.includes(`${signature} {`))
    .map((signature) => `${fileName} does not implement ${signature}`);
  if (listEmitters(source) !== listEmitters(spec)) {
    mismatches.push(`${fileName} calls ${listEmitters(source)}, expected ${listEmitters(spec)}`);
  }
  return mismatches;
}

function findAndroidMismatches(moduleName: string): string[] {
  const spec = readSource(ANDROID_CODEGEN_DIRECTORY, `Native${moduleName}Spec.java`);
  return findSpecMismatches(
    ANDROID_SOURCE_DIRECTORY,
    `${moduleName}Module.kt`,
    spec,
    getKotlinSignatures(spec),
  );
}

function findIosMismatches(moduleName: string): string[] {
  const header = readSource(IOS_CODEGEN_DIRECTORY, `${packageJson.codegenConfig.name}.h`);
  const declarations = header.slice(header.indexOf(`@protocol Native${moduleName}Spec`));
  const [protocol = '', baseClass = ''] = declarations.split('@end');
  const signatures = protocol.match(/- \([^;]+/g) ?? [];
  return findSpecMismatches(IOS_SOURCE_DIRECTORY, `${moduleName}Module.mm`, baseClass, signatures);
}

function findUncompiledIosSources(): string[] {
  const project = readSource(`${IOS_SOURCE_DIRECTORY}.xcodeproj`, 'project.pbxproj');
  return readdirSync(IOS_SOURCE_DIRECTORY)
    .filter((fileName) => /\.(swift|mm?)$/.test(fileName))
    .filter((fileName) => !project.includes(`/* ${fileName} in Sources */,`))
    .map((fileName) => `${fileName} is not in the Xcode target`);
}

rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
runReactNativeCli('codegen', { outputPath: CODEGEN_DIRECTORY }, `${CODEGEN_DIRECTORY}/temporary`);

const moduleNames = Object.keys(packageJson.codegenConfig.ios.modulesProvider);
const problems = [
  ...findUnlinkedLibraries(),
  ...moduleNames.flatMap(findAndroidMismatches),
  ...moduleNames.flatMap(findIosMismatches),
  ...findUncompiledIosSources(),
];
if (problems.length > 0) throw new Error(problems.join('\n'));
console.log(`Autolinking and codegen passed, and ${moduleNames.join(' and ')} match their specs.`);
