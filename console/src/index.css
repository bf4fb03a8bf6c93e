@import '@fontsource/poppins/latin-600.css';
@import '@fontsource/poppins/latin-700.css';
@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import '@fontsource/roboto/latin-700.css';
@import 'tailwindcss';
@config '../tailwind.config.ts';

@layer base {
  body {
    @apply bg-page text-body text-foreground font-sans antialiased;
  }

  :focus-visible {
    @apply outline-primary outline-2 outline-offset-2;
  }

  button:enabled {
    @apply cursor-pointer;
  }
}

@layer components {
  .form-control {
    @apply rounded-input border-input bg-card text-foreground block min-h-11 w-full min-w-0 border px-4 py-2 text-base;
    @apply placeholder:text-muted disabled:bg-neutral-tint aria-invalid:border-danger focus-visible:-outline-offset-1;
  }
}
