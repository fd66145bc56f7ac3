/** NativeWind drops, without an error, a class that works in the preview but not on a phone. */
import {act, screen} from '@testing-library/react-native';
import {colorScheme} from 'nativewind';
import fs from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import {nativeStyles} from './support/nativeStyles';
import {launchApp} from './support/renderApp';

const CLASS_HOLDER_NAME_PATTERN = /class(name|es)?$/i;

function isClassHolder(node: ts.Node) {
  const isNamed =
    ts.isJsxAttribute(node) ||
    ts.isPropertyAssignment(node) ||
    ts.isVariableDeclaration(node) ||
    ts.isFunctionDeclaration(node) ||
    ts.isBindingElement(node);
  return isNamed && CLASS_HOLDER_NAME_PATTERN.test(node.name?.getText() ?? '');
}

function isComparison(node: ts.Node) {
  return (
    ts.isBinaryExpression(node) && /^[!=]==$/.test(node.operatorToken.getText())
  );
}

function listClassNames(node: ts.Node, isInsideHolder = false): string[] {
  if (isComparison(node)) {
    return [];
  }
  if (
    isInsideHolder &&
    (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node))
  ) {
    return node.text.split(/\s+/).filter(Boolean);
  }
  return node
    .getChildren()
    .flatMap(child =>
      listClassNames(child, isInsideHolder || isClassHolder(node)),
    );
}

function listSourceClassNames() {
  const sourceFiles = fs
    .readdirSync('src', {recursive: true, encoding: 'utf8'})
    .filter(file => /\.tsx?$/.test(file));
  const filePaths = [
    'App.tsx',
    ...sourceFiles.map(file => path.join('src', file)),
  ];
  const classNames = filePaths.flatMap(filePath =>
    listClassNames(
      ts.createSourceFile(
        filePath,
        fs.readFileSync(filePath, 'utf8'),
        ts.ScriptTarget.Latest,
        true,
      ),
    ),
  );
  return [...new Set(classNames)];
}

test('every class in use sets a style on a phone', () => {
  const {rules = {}} = nativeStyles;
  const classNames = listSourceClassNames();

  const droppedClassNames = classNames.filter(
    className => !rules[className]?.n?.some(rule => rule.d?.length),
  );

  expect(classNames).toContain('bg-surface');
  expect(droppedClassNames).toEqual([]);
});

test.each([
  ['light', '#1a1e1b'],
  ['dark', '#f4f6f2'],
] as const)(
  'the main button takes its %s color from the theme',
  async (scheme, backgroundColor) => {
    await launchApp();

    act(() => colorScheme.set(scheme));

    expect(screen.getByRole('button', {name: 'Send code'})).toHaveStyle({
      backgroundColor,
      minHeight: 52,
    });
  },
);
