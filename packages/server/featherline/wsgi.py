from featherline.app import create_app

app = create_app(async_mode="gevent")
