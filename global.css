/* Named here because Tailwind otherwise looks in the working directory, which is dev/ in development. */
@config "./tailwind.config.js";

@tailwind base;
@tailwind components;
@tailwind utilities;
