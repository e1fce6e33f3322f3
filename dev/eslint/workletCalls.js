// A worklet runs on the UI thread, where calling an ordinary function crashes the app.
// Browsers and Jest have one thread, so only a static check finds it.
const WORKLET_HOOK =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay)|scheduleOnUI)$/;
const GESTURE_CALLBACK = /^Gesture\.[\s\S]*\.on(Begin|Start|Update|Change|End|Finalize)$/;
const ALLOWED_CALLEE =
  /^(Math\.\w+|\w+\.(get|set)|with(Timing|Spring|Decay|Delay)|interpolate|clamp|scheduleOnRN)$/;

module.exports = {
  meta: {
    type: 'problem',
    messages: { forbidden: 'A worklet may not call {{callee}}: pass it to scheduleOnRN.' },
  },
  create(context) {
    const { sourceCode } = context;

    function isWorklet(node) {
      if (!node.type.includes('Function')) return false;
      if (node.body?.body?.[0]?.directive === 'worklet') return true;
      if (node.parent.type !== 'CallExpression') return false;
      const callee = sourceCode.getText(node.parent.callee);
      return (
        WORKLET_HOOK.test(callee) ||
        (GESTURE_CALLBACK.test(callee) && !callee.includes('runOnJS(true)'))
      );
    }

    return {
      CallExpression(node) {
        if (!sourceCode.getAncestors(node).some(isWorklet)) return;
        const callee = sourceCode.getText(node.callee);
        if (!ALLOWED_CALLEE.test(callee))
          context.report({ node, messageId: 'forbidden', data: { callee } });
      },
    };
  },
};
