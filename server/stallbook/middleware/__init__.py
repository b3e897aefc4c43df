"""Plain ASGI middleware, which costs far less per request than `BaseHTTPMiddleware`."""
