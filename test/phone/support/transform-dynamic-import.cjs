/** A Babel plugin that turns `import()` into `require()`. Metro does the equivalent in the app. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [specifier] = parentPath.node.arguments
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
      )
    },
  },
})
