"""The demo businesses of the dev server."""
