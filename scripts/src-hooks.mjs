// The app's modules are ES modules in .js files, imported without an extension.
export async function resolve(specifier, context, next) {
  const ours =
    specifier.startsWith('.') && !context.parentURL.includes('/node_modules/');
  if (!ours || /\.(mjs|json)$/.test(specifier)) return next(specifier, context);
  const file = specifier.endsWith('.js') ? specifier : `${specifier}.js`;
  return { ...(await next(file, context)), format: 'module' };
}
