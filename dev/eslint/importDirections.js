// import/no-restricted-paths cannot exempt type-only imports, which the UI layers need in order
// to name the results of the services that they reach through useServices.
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const UI_DIRECTORIES = ['hooks', 'components', 'screens'];

function getProjectPath(absolutePath) {
  return path.relative(PROJECT_ROOT, absolutePath).split(path.sep).join('/');
}

function isInside(filePath, parentPath) {
  const parent = parentPath.replace(/\.tsx?$/, '');
  return filePath === parent || filePath.startsWith(`${parent}/`);
}

function getScreenName(filePath) {
  return filePath.split('/')[2].replace(/\.tsx?$/, '');
}

function isScreenImportAllowed(importer, target) {
  return (
    isInside(importer, 'src/screens/navigation') ||
    target === 'src/screens/navigation/routes' ||
    getScreenName(importer) === getScreenName(target)
  );
}

function isImportAllowed({ importer, target, isTypeOnly, allowedImports }) {
  if (target === 'package.json') return true;
  if (isInside(target, 'dev') || isInside(target, 'test')) return false;
  if (isInside(importer, 'components')) return isInside(target, 'components');
  if (isInside(target, 'src/services/device')) {
    return importer === 'index.ts' || isInside(importer, 'src/services/device');
  }

  const directory = Object.keys(allowedImports).find((key) => isInside(importer, `src/${key}`));
  if (directory === undefined) return true;
  if (directory === 'screens' && isInside(target, 'src/screens')) {
    return isScreenImportAllowed(importer, target);
  }
  if (UI_DIRECTORIES.includes(directory)) {
    if (isInside(target, 'components')) return true;
    if (isTypeOnly && isInside(target, 'src/services')) return true;
  }
  return [directory, ...allowedImports[directory]].some((key) => isInside(target, `src/${key}`));
}

module.exports = {
  meta: {
    type: 'problem',
    schema: [{ type: 'object' }],
    messages: { forbidden: '{{importer}} may not import {{target}}: see docs/architecture.md.' },
  },
  create(context) {
    const importer = getProjectPath(context.filename);

    function checkImport(node) {
      if (!node.source?.value?.startsWith('.')) return;
      const target = getProjectPath(
        path.resolve(path.dirname(context.filename), node.source.value),
      );
      const isTypeOnly = node.importKind === 'type' || node.exportKind === 'type';
      if (!isImportAllowed({ importer, target, isTypeOnly, allowedImports: context.options[0] })) {
        context.report({ node, messageId: 'forbidden', data: { importer, target } });
      }
    }

    return {
      ImportDeclaration: checkImport,
      ImportExpression: checkImport,
      ExportNamedDeclaration: checkImport,
      ExportAllDeclaration: checkImport,
    };
  },
};
