// On a phone a worklet runs on another thread, where a plain function or one of React Native's globals throws.
// The browser and Jest have one thread and notice neither, so this reads the source.
import fs from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import globals from 'globals';
import { inApp } from './projectFiles';

// Babel turns these hooks' callbacks into worklets unasked.
const TAKES_WORKLET = /^use(DerivedValue|FrameCallback|Animated\w+)$/;
const HANDS_BACK_TO_REACT = /^(scheduleOnRN|runOnJS)$/;
const WORKLET_LIBRARIES =
  /^(react-native-(reanimated|worklets|vision-camera)|@shopify\/react-native-skia)$/;

const isArgumentOf = (part, callees) =>
  part.listKey === 'arguments' && callees.test(part.parent.callee.name);

const isWorklet = part =>
  part.isFunction() &&
  (part.node.body.directives?.some(({ value }) => value.value === 'worklet') ||
    isArgumentOf(part, TAKES_WORKLET));

function programOf(file) {
  let program;
  const tree = parseSync(fs.readFileSync(file, 'utf8'), {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  traverse(tree, {
    Program(found) {
      program = found;
    },
  });
  return program;
}

function importedFile(source, from) {
  const base = source.startsWith('@/')
    ? inApp(`src/${source.slice(2)}`)
    : path.resolve(path.dirname(from), source);
  return ['.js', '.jsx', '/index.js']
    .map(ending => base + ending)
    .find(fs.existsSync);
}

function holdsPlainFunction(value, file) {
  if (value.isIdentifier()) {
    return !isSafe(value.node.name, value.scope, file);
  }
  if (value.isObjectExpression() || value.isArrayExpression()) {
    return value
      .get(value.isArrayExpression() ? 'elements' : 'properties')
      .some(member =>
        holdsPlainFunction(
          member.isObjectProperty() ? member.get('value') : member,
          file,
        ),
      );
  }
  return value.isFunction() && !isWorklet(value);
}

function isSafeExport(name, file) {
  const program = programOf(file);
  const unnamed = program
    .get('body')
    .find(part => part.isExportDefaultDeclaration());
  return name
    ? isSafe(name, program.scope, file)
    : !holdsPlainFunction(unnamed.get('declaration'), file);
}

function isSafe(name, scope, file) {
  const { path: definition, kind } = scope.getBinding(name) ?? {};
  if (!definition) {
    return name in globals.es2022;
  }
  if (kind === 'module') {
    const source = definition.parent.source.value;
    const ours = importedFile(source, file);
    return ours
      ? isSafeExport(definition.node.imported?.name, ours)
      : WORKLET_LIBRARIES.test(source);
  }
  return (
    kind === 'param' ||
    !holdsPlainFunction(
      definition.isVariableDeclarator() ? definition.get('init') : definition,
      file,
    )
  );
}

/** The names that a file's worklets take from outside and cannot use. What is passed as an argument is not followed. */
export function unsafeCapturesIn(file) {
  const names = new Set();
  programOf(file).traverse({
    ReferencedIdentifier(use) {
      const worklet = use.getAncestry().findLast(isWorklet);
      const { name } = use.node;
      const isCaptured =
        worklet && !use.scope.getBinding(name)?.path.isDescendant(worklet);
      if (
        isCaptured &&
        !(use.key === 0 && isArgumentOf(use, HANDS_BACK_TO_REACT)) &&
        !isSafe(name, use.scope, file)
      ) {
        names.add(name);
      }
    },
  });
  return [...names];
}
