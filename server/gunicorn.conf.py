"""Production settings, which gunicorn loads from its working directory."""

wsgi_app = "studshelf_server:create_app()"
workers = 2
# Threads keep the manifest available while a slow client downloads a bundle.
worker_class = "gthread"
threads = 4
control_socket_disable = True
# An access log would store the addresses of phones.
accesslog = None
