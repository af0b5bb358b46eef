from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin


class NoStoreMiddleware(MiddlewareMixin):
    """Keeps every reply out of HTTP caches.

    A phone's HTTP cache outlives sign-out, and iOS may reuse a reply that has no Cache-Control
    header, such as an empty page of changes. The app stores the ETags that it needs itself.
    """

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.headers["Cache-Control"] = "no-store"
        return response
