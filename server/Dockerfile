FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile

FROM python:3.11-slim
RUN useradd --create-home milepost
WORKDIR /app
COPY --from=build /app/.venv .venv
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY milepost milepost
ENV PATH=/app/.venv/bin:$PATH PYTHONPATH=/app PYTHONUNBUFFERED=1 FLASK_APP=milepost.app
USER milepost
EXPOSE 8000
CMD ["gunicorn"]
